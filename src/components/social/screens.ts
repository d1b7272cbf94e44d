export { default as FriendArmyScreen } from './friend/friend-army-screen';
export { default as FriendFactionScreen } from './friend/friend-faction-screen';
export { default as FriendScreen } from './friend/friend-screen';
export { default as InviteScreen } from './friends/invite-screen';
export { default as LoanScreen } from './loans/loan-screen';
export { default as SharedArmyScreen } from './sharing/shared-army-screen';
export { default as SocialScreen } from './social-screen';
export { default as WaitingCount } from './waiting-count';
