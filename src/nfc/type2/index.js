export {NTAG_CAPACITIES, findSmallestChip} from './chips';
export {lockTag} from './lockTag';
export {removePassword, setPassword} from './password';
export {readTag} from './readTag';
export {eraseTag, writeTag} from './writeTag';
