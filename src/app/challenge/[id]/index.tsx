import { DetailScreen } from '@/features/challenges/detail/DetailScreen';

export default DetailScreen;
