import { initializeApp } from 'firebase-admin/app';

import { defineCallable } from './defineCallable';

initializeApp();

export const createProfile = defineCallable('createProfile');
export const updateProfile = defineCallable('updateProfile');
export const regenerateCode = defineCallable('regenerateCode');
export const redeemCode = defineCallable('redeemCode');
export const listFriends = defineCallable('listFriends');
export const removeFriend = defineCallable('removeFriend');
export const sendPaw = defineCallable('sendPaw');
export const sendPreset = defineCallable('sendPreset');
export const setDuoDone = defineCallable('setDuoDone');
export const deleteAll = defineCallable('deleteAll');
