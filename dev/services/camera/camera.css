.camera-picture {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.camera-picture[data-subject='document'] {
  box-sizing: border-box;
  padding: 36px 36px 74px;
  background: #4a4038;
  object-fit: contain;
}
.camera-picture[data-torch='true'] {
  filter: brightness(1.25);
}

.image-choices {
  display: flex;
  gap: 8px;
  padding: 8px;
  overflow-x: auto;
  background: #050a14b3;
  z-index: 1;
}
.image-choices > * {
  display: grid;
  flex: none;
  place-items: center;
  gap: 8px;
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: #ffffff24;
  color: #fff;
  font: 13px/18px Roboto-Medium;
  cursor: pointer;
}
.image-choices :is(img, input) {
  display: none;
}

.gallery {
  width: 100%;
  border: 0;
  border-radius: 24px;
  background: #151e2c;
}
.gallery .image-choices {
  display: grid;
  grid-template-columns: 1fr 1fr;
  padding: 0;
  background: none;
}
.gallery .image-choices img {
  display: block;
  height: 120px;
  max-width: 100%;
  object-fit: contain;
}
