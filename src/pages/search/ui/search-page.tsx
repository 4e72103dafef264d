import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/entities/journal';
import { parseQuery, QUERY_CHARACTERS } from '@/features/journal-search';
import { Field } from '@/shared/ui/field';
import { EmptyState, Loading } from '@/shared/ui/placeholder';
import { Screen, ScreenScroll } from '@/shared/ui/screen';
import { ResultList } from './result-list';

export function SearchPage(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const loaded = useJournal((state) => state.loaded);
  const { word, needle, hasMoreWords, isTooLong } = parseQuery(typed);
  const shownNeedle = useDeferredValue(needle);
  return (
    <Screen tab title={t('home.tabs.search')}>
      <Field
        hideLabel
        label={t('home.tabs.search')}
        placeholder={t('search.placeholder')}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        clearButtonMode="while-editing"
        hint={hasMoreWords ? t('search.oneWord', { word }) : undefined}
        error={
          isTooLong ? t('search.tooLong', { limit: QUERY_CHARACTERS }) : null
        }
        blockClassName="px-lg pb-md"
      />
      {!shownNeedle ? (
        <ScreenScroll>
          <EmptyState
            icon="search"
            title={t('search.startTitle')}
            message={t('search.startBody')}
          />
        </ScreenScroll>
      ) : loaded ? (
        <ResultList needle={shownNeedle} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
