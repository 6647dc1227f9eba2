import { ArchiveScreen } from '@/features/challenges/archive/ArchiveScreen';

export default ArchiveScreen;
