import { EditChallengeScreen } from '@/features/challenges/form/EditChallengeScreen';

export default EditChallengeScreen;
