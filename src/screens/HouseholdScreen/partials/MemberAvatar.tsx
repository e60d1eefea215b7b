import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {SIZES} from '@constants/layout';
import type {HouseholdMember} from '@domain/household/comparison';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {StyleSheet, View} from 'react-native';

import {getMemberColor} from '../mappers';

interface MemberAvatarProps {
  member: HouseholdMember;
  size?: number;
}

export function MemberAvatar({member, size = SIZES.iconTile}: MemberAvatarProps) {
  const [initial] = Array.from(member.senderName.toUpperCase());
  const shape = {width: size, height: size, borderRadius: size / 2};
  return (
    <View aria-hidden style={[styles.avatar, shape, {backgroundColor: getMemberColor(member)}]}>
      {member.isOwn ? (
        <Icon icon={faUser} size={15} color="onAccent" />
      ) : (
        <AppText variant="section" color="onAccent" allowFontScaling={false}>
          {initial}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center'},
});
