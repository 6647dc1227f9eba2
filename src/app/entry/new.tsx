import { EntryScreen } from '@/features/journal/EntryScreen';

export default EntryScreen;
