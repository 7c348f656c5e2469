import {useRef, useState} from 'react';

/** Runs one async task at a time and ignores the rest, so a double tap acts once. */
export default function useExclusiveTask() {
  // The ref also stops a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task) {
    if (isRunningRef.current) {
      return undefined;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      return await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {runTask, isRunning};
}
