import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Capture } from '@/features/moment-capture';
import { Chip, ChipGroup } from '@/shared/ui/chip';

const LANGUAGES = ['en', 'es'] as const;

/** The language spoken in this recording. */
export function LanguageChips({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const chosen = useStore(capture.store, (state) => state.language);
  return (
    <ChipGroup>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={t(`capture.language.${language}`)}
          selected={language === chosen}
          onPress={() => capture.store.setState({ language })}
        />
      ))}
    </ChipGroup>
  );
}
