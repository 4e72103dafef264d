import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { useAction } from '@/shared/lib/use-action';
import { AppMark } from '@/shared/ui/app-mark';
import { Button } from '@/shared/ui/button';
import { ErrorNotice, Notice } from '@/shared/ui/notice';
import { BareScreen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { lock } from '../model/this-lock';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { locked, asking, problem } = useStore(lock.store);
  const { run, busy, error } = useAction();
  // The keyboard's suggestions would show words from the hidden note.
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);

  return (
    <BareScreen>
      <View className="items-center gap-md">
        <AppMark size={72} />
        <Text role="heading" variant="title" className="text-center">
          {t(locked ? 'lock.title' : 'common.appName')}
        </Text>
        {locked && (
          <Text className="text-center text-muted">{t('lock.body')}</Text>
        )}
      </View>
      {locked && (
        <View className="gap-md">
          <Button
            label={t('lock.unlock')}
            icon="unlock"
            busy={asking}
            onPress={lock.unlock}
          />
          {problem && <Notice message={t(`lock.${problem}`)} />}
          {problem === 'unprotected' && (
            <Button
              label={t('lock.turnOff')}
              look="outline"
              busy={busy}
              onPress={() => run(() => lock.setEnabled(false))}
            />
          )}
          <ErrorNotice message={error} />
        </View>
      )}
    </BareScreen>
  );
}
