<resources>
  <color name="turquoise">#40E0D0</color>
  <color name="app_accent">#00707A</color>
  <color name="app_background">#FFFFFF</color>
</resources>
