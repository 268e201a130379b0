import Share from 'react-native-share';
import type {ShareSheet} from '../ShareSheet';

export function createShareSheet(): ShareSheet {
  return {
    async shareFile({path, mimeType}) {
      const encodedPath = path.split('/').map(encodeURIComponent).join('/');
      await Share.open({
        url: `file://${encodedPath}`,
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
