import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetting } from '@/entities/settings';
import { LockScreen } from '@/features/app-lock';
import { LinkHandler } from '@/features/capture-links';
import { useCurtainClosed } from '@/shared/lib/curtain';
import { explainFailure } from '@/shared/lib/failure';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/placeholder';
import { BareScreen } from '@/shared/ui/screen';
import { launch, useLaunch } from '../model/launch';

void SplashScreen.preventAutoHideAsync();

const SHOWN = { flex: 1 };
const HIDDEN = { display: 'none' } as const;

interface Props {
  onboarding: ReactNode;
  children: ReactNode;
}

/** Mounts the journal only after the first unlock; a later lock just hides it. */
function Unlocked({ onboarding, children }: Props): ReactNode {
  const onboarded = useSetting('onboarded');
  const locked = useCurtainClosed();
  const [everUnlocked, setEverUnlocked] = useState(!locked);
  if (!locked && !everUnlocked) setEverUnlocked(true);
  return (
    <>
      {everUnlocked && (
        <View aria-hidden={locked} style={locked ? HIDDEN : SHOWN}>
          {onboarded ? children : onboarding}
          {onboarded && <LinkHandler />}
        </View>
      )}
      {locked && <LockScreen />}
    </>
  );
}

export function LaunchGate(props: Props): ReactNode {
  const { t } = useTranslation();
  const state = useLaunch();
  const waiting = state.phase === 'idle' || state.phase === 'starting';
  useEffect(() => void launch(), []);
  useEffect(() => {
    if (!waiting) SplashScreen.hide();
  }, [waiting]);

  if (waiting) return null;
  if (state.phase === 'ready') return <Unlocked {...props} />;
  if (state.phase === 'failed') {
    return (
      <BareScreen
        footer={<Button label={t('common.retry')} onPress={launch} />}
      >
        <EmptyState
          icon="alert-circle"
          title={t('home.launchFailed')}
          message={explainFailure(state.error, t)}
        />
      </BareScreen>
    );
  }
  return (
    <BareScreen>
      <EmptyState
        icon="copy"
        title={t('home.otherTabTitle')}
        message={t('home.otherTabBody')}
      />
    </BareScreen>
  );
}
