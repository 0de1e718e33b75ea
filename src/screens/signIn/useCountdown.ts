import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Counts down from `durationSeconds` by the clock, so time in the background counts. */
export function useCountdown(durationSeconds: number) {
  const { clock } = useServices().adapters;
  const [startedAt, setStartedAt] = useState(() => clock.now());
  const [secondsLeft, setSecondsLeft] = useState(durationSeconds);
  const isFinished = secondsLeft <= 0;

  useEffect(() => {
    if (isFinished) {
      return;
    }
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((clock.now() - startedAt) / 1000);
      setSecondsLeft(Math.max(durationSeconds - elapsedSeconds, 0));
    }, 1000);
    return () => clearInterval(timer);
  }, [clock, durationSeconds, startedAt, isFinished]);

  function restartCountdown() {
    setStartedAt(clock.now());
    setSecondsLeft(durationSeconds);
  }

  return { secondsLeft, restartCountdown };
}
