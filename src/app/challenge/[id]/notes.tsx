import { NotesScreen } from '@/features/journal/NotesScreen';

export default NotesScreen;
