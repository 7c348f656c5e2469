import {useEffect, useState} from 'react';
import {enqueueRestart} from './pendingTasks';
import PreviewLayout from './PreviewLayout';
import {createSimulatedPhone} from './simulatedPhone';

export default function Preview() {
  const [phone, setPhone] = useState(null);
  const [libraries, setLibraries] = useState(null);

  useEffect(() => {
    createSimulatedPhone().then(newPhone => {
      setPhone(newPhone);
      setLibraries(newPhone.startApp());
    });
  }, []);

  /** Runs `changePhone` while the app is stopped. */
  async function restartApp(changePhone) {
    setLibraries(null);
    await phone.stopApp();
    await changePhone?.();
    setLibraries(phone.startApp());
  }

  return (
    phone && (
      <PreviewLayout
        phone={phone}
        libraries={libraries}
        onRestart={changePhone => enqueueRestart(restartApp, changePhone)}
      />
    )
  );
}
