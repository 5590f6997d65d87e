<resources>
  <color name="splashscreen_background">#0A0A0A</color>
  <color name="colorPrimary">#274DD3</color>
</resources>