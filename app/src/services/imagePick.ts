export type ImageSource = 'camera' | 'gallery';

export type ImagePick = { outcome: 'picked'; uri: string } | { outcome: 'cancelled' | 'denied' };
