import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CAPTURE_KINDS } from '@/shared/config/native';
import { systemShortcuts } from '@/shared/device/system-shortcuts';
import { Row, SectionBand } from '@/shared/ui/rows';
import { Screen, ScreenScroll } from '@/shared/ui/screen';

const TIPS = {
  iphone: ['actionButton', 'backTap', 'iphoneWidgets'],
  android: ['launcher', 'share', 'androidWidget'],
} as const;

export function ShortcutsPage(): ReactNode {
  const { t } = useTranslation();
  const { guides } = systemShortcuts;
  return (
    <Screen title={t('shortcuts.title')}>
      <ScreenScroll className="gap-0 p-0 pb-2xl">
        {/* With no control on the page, a keyboard needs this to scroll it. */}
        <View tabIndex={0}>
          {guides.includes('iphone') && (
            <>
              <SectionBand title={t('shortcuts.siri')} />
              {CAPTURE_KINDS.map((kind) => (
                <Row
                  key={kind}
                  label={t(`shortcuts.phrase.${kind}`)}
                  hint={t(`shortcuts.result.${kind}`)}
                />
              ))}
            </>
          )}
          {guides.map((guide) => (
            <View key={guide}>
              <SectionBand title={t(`shortcuts.guide.${guide}`)} />
              {TIPS[guide].map((tip) => (
                <Row
                  key={tip}
                  label={t(`shortcuts.tip.${tip}`)}
                  hint={t(`shortcuts.how.${tip}`)}
                />
              ))}
            </View>
          ))}
        </View>
      </ScreenScroll>
    </Screen>
  );
}
