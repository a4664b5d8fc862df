const CameraButton = () => null;

export default CameraButton;
