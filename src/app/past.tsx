import { PastChallengesScreen } from '@/features/challenges/archive/PastChallengesScreen';

export default PastChallengesScreen;
