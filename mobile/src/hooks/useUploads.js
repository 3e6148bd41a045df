import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { upload } from '../offline/photos.js';
import { isUploaded } from '../services/fieldWork.js';

/** For online forms: turns a photo field's value into URLs. A retry does not upload the same photo again. */
export function useUploads() {
  const dispatch = useDispatch();
  const urls = useRef({}).current;
  return async (photos) => {
    for (const photo of photos) urls[photo] ??= isUploaded(photo) ? photo : await dispatch(upload(photo));
    return photos.map((photo) => urls[photo]);
  };
}
