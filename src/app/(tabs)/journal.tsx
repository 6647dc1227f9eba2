import { JournalScreen } from '@/features/journal/JournalScreen';

export default JournalScreen;
