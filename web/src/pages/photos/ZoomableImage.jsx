import {useState} from 'react';
import classes from './photos.module.css';

/** Returns the pointer's position in the image's parent, which the zoom does not scale. */
function getZoomOrigin({currentTarget, clientX, clientY}) {
  const {left, top} = currentTarget.parentElement.getBoundingClientRect();
  return `${clientX - left}px ${clientY - top}px`;
}

/** An image that fills its parent. A click toggles the zoom, and the zoomed image follows the pointer. */
const ZoomableImage = ({src, alt, onError}) => {
  const [origin, setOrigin] = useState(null);
  const isZoomed = origin !== null;
  return (
    <img
      src={src}
      alt={alt}
      draggable={false}
      className={classes.zoomableImage}
      data-zoomed={isZoomed || undefined}
      style={{transformOrigin: origin}}
      onClick={event => setOrigin(isZoomed ? null : getZoomOrigin(event))}
      onPointerMove={event => isZoomed && setOrigin(getZoomOrigin(event))}
      onError={onError}
    />
  );
};

export default ZoomableImage;
