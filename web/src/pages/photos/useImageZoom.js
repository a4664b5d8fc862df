import {clamp} from '@mantine/hooks';
import {useState} from 'react';

const CENTER = {x: 50, y: 50};
const PAN_STEP_PERCENT = 10;

/** The zoom of the open photo. `origin` is its fixed point in percent of the frame, or null without a zoom. */
export function useImageZoom(photoId) {
  const [origin, setOrigin] = useState(null);
  const [previousPhotoId, setPreviousPhotoId] = useState(photoId);
  if (photoId !== previousPhotoId) {
    setPreviousPhotoId(photoId);
    setOrigin(null);
  }

  const panImage = (stepCountX, stepCountY) =>
    setOrigin({
      x: clamp(origin.x + stepCountX * PAN_STEP_PERCENT, 0, 100),
      y: clamp(origin.y + stepCountY * PAN_STEP_PERCENT, 0, 100),
    });
  const startZoom = () => setOrigin(origin ?? CENTER);
  const stopZoom = () => setOrigin(null);

  return {
    origin,
    setOrigin,
    toggleZoom: origin ? stopZoom : startZoom,
    handlersByKey: {
      '+': startZoom,
      '=': startZoom,
      '-': stopZoom,
      ...(origin && {
        ArrowLeft: () => panImage(-1, 0),
        ArrowRight: () => panImage(1, 0),
        ArrowUp: () => panImage(0, -1),
        ArrowDown: () => panImage(0, 1),
      }),
    },
  };
}
