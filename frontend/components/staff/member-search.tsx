import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { memberFilter, type MemberFilter } from '@tuleruta/contract/schemas/staff';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { EmptyState } from '@/components/shared/empty-state';
import { PagedList } from '@/components/shared/paged-list';
import { TextField } from '@/components/shared/text-field';
import { getMembersQuery } from '@/services/api/staff';
import { FilterChips } from './filter-chips';
import { MemberCard } from './member-card';

const SEARCH_DEBOUNCE_MS = 250;

export function MemberSearch(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('all');
  const [debouncedText] = useDebounce(text, SEARCH_DEBOUNCE_MS);
  const query = useInfiniteQuery({
    ...getMembersQuery(debouncedText, filter),
    placeholderData: keepPreviousData,
  });

  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={(member) => member.id}
      header={
        <>
          <TextField
            label={t('staff.people.search')}
            hint={t('staff.people.searchHint')}
            icon="search"
            value={text}
            onChange={setText}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
          <FilterChips
            options={memberFilter.options}
            getLabel={(option) => t(`staff.people.filters.${option}`)}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      renderItem={(member) => (
        <MemberCard member={member} onPress={() => router.navigate(`/staff/${member.id}`)} />
      )}
      empty={
        <EmptyState
          subject="search"
          title={t('staff.people.empty.title')}
          message={t('staff.people.empty.body')}
        />
      }
    />
  );
}
