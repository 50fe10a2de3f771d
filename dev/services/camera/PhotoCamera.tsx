import {useImperativeHandle, useState} from 'react';
import type {PhotoCameraProps} from '@/shared/services/camera';
import {SAMPLE_IMAGES} from '../../samples/sampleImages';
import {convertToJpeg} from './convertToJpeg';
import {ImageChoices} from './ImageChoices';

export function PhotoCamera({ref, subject, isTorchOn}: PhotoCameraProps) {
  const samples = SAMPLE_IMAGES[subject];
  const [imageUrl, setImageUrl] = useState(samples[0]?.url);
  useImperativeHandle(ref, () => ({takePhoto: () => convertToJpeg(imageUrl ?? '')}));

  return (
    <>
      <img className="camera-picture" data-subject={subject} data-torch={isTorchOn} src={imageUrl} alt="" />
      <ImageChoices samples={samples} onSelect={setImageUrl} />
    </>
  );
}
