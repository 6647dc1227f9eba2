import { SoundsScreen } from '@/features/sounds/SoundsScreen';

export default SoundsScreen;
