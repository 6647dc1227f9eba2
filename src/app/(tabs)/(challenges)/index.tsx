import { HomeScreen } from '@/features/challenges/home/HomeScreen';

export default HomeScreen;
