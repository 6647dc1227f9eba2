import { SkyScreen } from '@/features/sky/SkyScreen';

export default SkyScreen;
