import NetInfo from '@react-native-community/netinfo';

export async function isOffline(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected === false;
}
