import { NewChallengeScreen } from '@/features/challenges/form/NewChallengeScreen';

export default NewChallengeScreen;
