import {ATTEMPT_PHASE} from '../../nfc/attempt';
import NfcSheet from '../nfc/NfcSheet';
import ToolFailureView from './ToolFailureView';

const VIEWS = {[ATTEMPT_PHASE.FAILED]: ToolFailureView};

export default function ToolSheet({attempt}) {
  return <NfcSheet attempt={attempt} views={VIEWS} />;
}
