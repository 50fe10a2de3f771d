import {createRoot} from 'react-dom/client';
import type {ImagePicker} from '@/shared/services/camera';
import {SAMPLE_IMAGES} from '../../samples/sampleImages';
import {convertToJpeg} from './convertToJpeg';
import {ImageChoices} from './ImageChoices';

export const imagePicker: ImagePicker = {
  async pickImage() {
    const dialog = document.body.appendChild(
      Object.assign(document.createElement('dialog'), {className: 'gallery'}),
    );
    const root = createRoot(dialog);
    root.render(
      <ImageChoices samples={Object.values(SAMPLE_IMAGES).flat()} onSelect={url => dialog.close(url)}>
        <button onClick={() => dialog.close()}>Cancel</button>
      </ImageChoices>,
    );
    dialog.showModal();
    await new Promise(resolve => dialog.addEventListener('close', resolve));

    root.unmount();
    dialog.remove();
    return dialog.returnValue ? convertToJpeg(dialog.returnValue) : null;
  },
};
