.shell {
  display: flex;
  gap: 64px;
  align-items: center;
  justify-content: center;
  height: 100%;
  overflow: clip;
  background: light-dark(#f5f5f5, #141414);
}

.phone-frame {
  flex: none;
  overflow: hidden;
  border: 10px solid light-dark(#000, #3a3a3a);
  border-radius: 36px;
  background: light-dark(#fff, #000);

  iframe {
    display: block;
    border: 0;
  }
}
