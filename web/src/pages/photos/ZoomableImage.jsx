import classes from './photos.module.css';

/** Returns the pointer's position in percent of the image's parent, which the zoom does not scale. */
function getPointerOrigin({currentTarget, clientX, clientY}) {
  const {left, top, width, height} =
    currentTarget.parentElement.getBoundingClientRect();
  return {
    x: (100 * (clientX - left)) / width,
    y: (100 * (clientY - top)) / height,
  };
}

/** An image that fills its parent. A click toggles the `zoom` of useImageZoom, which then follows the pointer. */
const ZoomableImage = ({src, alt, zoom: {origin, setOrigin}, onError}) => (
  <img
    src={src}
    alt={alt}
    draggable={false}
    className={classes.zoomableImage}
    data-zoomed={origin ? '' : undefined}
    style={origin && {transformOrigin: `${origin.x}% ${origin.y}%`}}
    onClick={event => setOrigin(origin ? null : getPointerOrigin(event))}
    onPointerMove={event => origin && setOrigin(getPointerOrigin(event))}
    onError={onError}
  />
);

export default ZoomableImage;
