import type {ReactNode} from 'react';
import type {SampleImage} from '../../samples/sampleImages';

interface ImageChoicesProps {
  samples: SampleImage[];
  onSelect: (url: string) => void;
  children?: ReactNode;
}

export function ImageChoices({samples, onSelect, children}: ImageChoicesProps) {
  function selectFile(file: File | undefined) {
    if (file) onSelect(URL.createObjectURL(file));
  }

  return (
    <div className="image-choices">
      <label>
        Image file…
        <input type="file" accept="image/*" onChange={event => selectFile(event.target.files?.[0])} />
      </label>
      {samples.map(({name, url}) => (
        <button key={name} onClick={() => onSelect(url)}>
          <img src={url} alt="" />
          {name}
        </button>
      ))}
      {children}
    </div>
  );
}
