<resources>
  <color name="app_accent">@color/turquoise</color>
  <color name="app_background">#101214</color>
</resources>
