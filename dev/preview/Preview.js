import {useEffect, useState} from 'react';
import PreviewLayout from './PreviewLayout';
import {createSimulatedPhone} from './simulatedPhone';

export default function Preview() {
  const [phone, setPhone] = useState(null);
  const [libraries, setLibraries] = useState(null);

  useEffect(() => {
    createSimulatedPhone().then(newPhone => {
      setPhone(newPhone);
      setLibraries(newPhone.createLibraries());
    });
  }, []);

  async function restartApp({isFreshInstall = false} = {}) {
    setLibraries(null);
    await phone.stopApp();
    if (isFreshInstall) {
      await phone.uninstallApp();
    }
    setLibraries(phone.createLibraries());
  }

  return (
    phone && (
      <PreviewLayout
        phone={phone}
        libraries={libraries}
        onRestart={restartApp}
      />
    )
  );
}
