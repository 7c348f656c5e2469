<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">#141210</color>
  <color name="primary">#FF9A57</color>
</resources>
