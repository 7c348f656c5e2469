import {useRef, useState} from 'react';

/**
 * For tasks that exclude each other: `runTask(task)` resolves to undefined
 * without calling `task` while another one is running.
 */
export default function useExclusiveTask() {
  // State alone would admit a second call before the next render.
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
