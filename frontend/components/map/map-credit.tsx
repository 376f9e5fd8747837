import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { Touchable } from '@/components/shared/touchable';
import { useStyles } from './styles/route-map.styles';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** The notice that OpenStreetMap's licence requires on the map and beside address results. */
export function MapCredit({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={() => void Linking.openURL(COPYRIGHT_URL)} style={[styles.credit, style]}>
      <AppText
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1.1}
        style={styles.creditText}
      >
        {t('map.credit')}
      </AppText>
    </Touchable>
  );
}
