import { type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { type StackRoutes } from '@/constants/routes';

/** Each screen's address, which gives the web its Back button and survives a reload. */
export const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Transactions: 'transactions',
          People: 'people',
          Reminders: 'reminders',
          Settings: 'settings',
        },
      },
      Onboarding: 'welcome',
      Breakdown: 'breakdown',
      TransactionForm: 'transaction',
      Person: 'person',
      PersonForm: 'edit-person',
      PledgeForm: 'pledge',
      PaymentForm: 'payment',
      Periods: 'periods',
      PeriodForm: 'period',
      ReminderForm: 'reminder',
      DuePledges: 'due',
      Wallet: 'wallet',
      Statistics: 'statistics',
      Paywall: 'premium',
      Backups: 'backups',
      DeleteData: 'delete-data',
      DeleteAccount: 'delete-account',
      Privacy: 'privacy',
    },
  },
};
