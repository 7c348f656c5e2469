import {describeStep} from '../../constants/nfcOperations';
import useAnnouncement from '../../hooks/useAnnouncement';
import {NFC_STEP} from '../../nfc';
import AppIcon from '../base/AppIcon';
import BrandOrb from '../base/BrandOrb';
import StatusMessage from '../base/StatusMessage';

export default function StepMessage({job, step}) {
  const message = describeStep(job, step);
  useAnnouncement(message.title);
  return (
    <StatusMessage
      {...message}
      illustration={
        <BrandOrb size={156} isPulsing={step === NFC_STEP.WAITING}>
          <AppIcon name="nfc-variant" size={44} color="onBrand" />
        </BrandOrb>
      }
    />
  );
}
