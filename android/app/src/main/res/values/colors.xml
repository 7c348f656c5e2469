<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">#F7F5F2</color>
  <color name="primary">#C9480A</color>
</resources>
