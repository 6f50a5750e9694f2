import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/tokens';
import { useProfile } from '@/hooks/use-profile';

import { Avatar } from './avatar';
import { ProfileSheet } from './profile-sheet';

/** Lies in the pinned header, so long text is truncated here and shown whole in the sheet. */
export function ProfileRow() {
  const profileQuery = useProfile();
  const [isEditing, setIsEditing] = useState(false);
  const profile = profileQuery.data;

  if (!profile) return <QueryPlaceholder query={profileQuery} subject="your profile" />;

  return (
    <View style={styles.row}>
      <Avatar name={profile.name} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {profile.name || 'Add your name'}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {profile.email}
        </Text>
      </View>
      <TextButton label="Edit" aria-label="Edit profile" onPress={() => setIsEditing(true)} />
      {isEditing && <ProfileSheet profile={profile} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
