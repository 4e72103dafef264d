import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { LIMITS } from '@/entities/journal/lib/limits';
import {
  askForMicrophone,
  startRecording,
  type Recording,
} from '@/shared/device/recorder';
import { useCurtain } from '@/shared/lib/curtain';
import { takeAutoStart } from '@/shared/lib/navigation';
import { useSaveOnLeave } from '@/shared/lib/unfinished-work';
import { showFailure } from '@/shared/ui/toast';
import { announceSaved } from './announce-saved';
import type { Capture } from './capture';
import { transcribeMoment } from './transcribe-moment';
import { whenUnlocked } from './when-unlocked';

type Phase = 'idle' | 'denied' | 'failed' | 'recording' | 'saving' | 'stopped';

interface Recorder {
  phase: Phase;
  seconds: number;
  level: number;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** However a recording ends, it is stored. */
export function useRecording(capture: Capture): Recorder {
  const [phase, setPhase] = useState<Phase>('idle');
  const [meter, setMeter] = useState({ seconds: 0, level: 0 });
  const active = useRef<Recording | null>(null);
  const starting = useRef(false);
  const mounted = useRef(true);

  async function start(): Promise<void> {
    if (starting.current || active.current) return;
    starting.current = true;
    try {
      await whenUnlocked();
      if (!(await askForMicrophone())) return setPhase('denied');
      // Android's permission prompt closes the lock for a moment.
      await whenUnlocked();
      if (!mounted.current) return;
      const recording = await startRecording();
      if (!mounted.current || useCurtain.getState().closed) {
        await recording.stop();
        return;
      }
      active.current = recording;
      setPhase('recording');
    } catch {
      setPhase('failed');
    } finally {
      starting.current = false;
    }
  }

  async function stop(): Promise<void> {
    const recording = active.current;
    if (!recording) return;
    active.current = null;
    setPhase('saving');
    const file = await recording.stop().catch(() => null);
    if (!file) return setPhase('failed');
    await capture.attach([file]).then(announceSaved, showFailure);
    setPhase('stopped');
    // With the screen gone, a failure leaves Retry on the edit screen.
    if (!mounted.current) transcribeMoment(capture).catch(() => undefined);
  }

  const begin = useEffectEvent(start);
  const tick = useEffectEvent(() => {
    const status = active.current?.status();
    if (!status) return;
    setMeter(status);
    if (!status.live || status.seconds >= LIMITS.voiceSeconds) void stop();
  });

  useEffect(() => {
    mounted.current = true;
    if (takeAutoStart('voice')) queueMicrotask(() => void begin());
    const timer = setInterval(() => tick(), 200);
    return () => {
      mounted.current = false;
      clearInterval(timer);
    };
  }, []);
  useSaveOnLeave(stop);

  return { phase, ...meter, start, stop };
}
