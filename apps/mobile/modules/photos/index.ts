export { PhotosField } from './components/PhotosField';
export { usePhotoAttachments, type PhotoAttachments } from './hooks/usePhotoAttachments';
