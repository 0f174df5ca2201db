import type { ProfileSummary } from '@eightcount/contract/schemas/profiles';
import { useNavigation } from '@react-navigation/native';

export function useOpenProfile(): (kind: ProfileSummary['kind'], id: string) => void {
  const { navigate } = useNavigation();
  return (kind, id) =>
    kind === 'teacher' ? navigate('TeacherProfile', { teacherId: id }) : navigate('StudioProfile', { studioId: id });
}
