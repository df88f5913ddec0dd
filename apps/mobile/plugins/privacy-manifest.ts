import type { ExpoConfig } from 'expo/config';

/**
 * What outlives a request, in Apple's terms. A keyed hash of an email address counts as the address, and the
 * anonymous token as a user id. User content is a reported question, and whatever a hosted model's provider keeps.
 */
const COLLECTED = ['EmailAddress', 'UserID', 'PurchaseHistory', 'ProductInteraction', 'OtherUserContent'];

/** The server stores neither a report nor a reflection with anybody's identity. */
const NOT_LINKED = ['OtherUserContent'];

/** The reasons that React Native and the Expo modules give in their own manifests. */
const ACCESSED = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: !NOT_LINKED.includes(type),
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
