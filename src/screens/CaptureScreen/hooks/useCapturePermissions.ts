import {useEffect, useRef} from 'react';

import {type Permission, usePermission} from '@/hooks/usePermission';

/** Asks once for the camera and then for the location, when the tab first opens. */
export function useCapturePermissions(isFocused: boolean): {
  camera: Permission;
  location: Permission;
} {
  const camera = usePermission('camera');
  const location = usePermission('location');
  const hasAskedRef = useRef(false);

  useEffect(() => {
    async function requestMissing(): Promise<void> {
      const cameraStatus =
        camera.status === 'requestable'
          ? await camera.request()
          : camera.status;
      if (cameraStatus === 'granted' && location.status === 'requestable') {
        await location.request();
      }
    }
    if (isFocused && !hasAskedRef.current && camera.status && location.status) {
      hasAskedRef.current = true;
      void requestMissing();
    }
  }, [camera, isFocused, location]);

  return {camera, location};
}
