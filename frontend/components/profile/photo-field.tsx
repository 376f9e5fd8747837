import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/shared/avatar';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { IconButton } from '@/components/shared/icon-button';
import { Row } from '@/components/shared/layout';
import type { FieldProps } from '@/hooks/use-form-field';
import { pickPhoto } from '@/services/files/pick-photo';

export function PhotoField({
  displayName,
  value,
  onChange,
}: FieldProps<string | null> & { displayName: string }): ReactNode {
  const { t } = useTranslation();
  const picker = useMutation({
    mutationFn: pickPhoto,
    onSuccess(uri) {
      if (uri) onChange(uri);
    },
  });

  return (
    <>
      <Row wrap gap="md">
        <Avatar person={{ displayName, photoUrl: value }} size={64} />
        <Button
          compact
          variant="tinted"
          icon="image-outline"
          label={t(value ? 'profile.changePhoto' : 'profile.addPhoto')}
          loading={picker.isPending}
          onPress={picker.mutate}
        />
        {value !== null && (
          <IconButton
            icon="trash-outline"
            label={t('profile.removePhoto')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      <ErrorBanner error={picker.error} />
    </>
  );
}
