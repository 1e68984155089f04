import { useRef, useState } from 'react';
import { notifyFault } from '@/helpers/notices';

export interface Task {
  run(): void;
  busy: boolean;
}

/** Work behind a button: a second tap does not start it again, and a failure is shown. */
export function useTask(work: () => Promise<unknown>): Task {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const mark = (value: boolean): void => {
    running.current = value;
    setBusy(value);
  };
  return {
    busy,
    run() {
      if (running.current) return;
      mark(true);
      void work()
        .catch(notifyFault)
        .then(() => mark(false));
    },
  };
}
