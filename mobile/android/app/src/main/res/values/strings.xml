<resources>
  <string name="app_name" translatable="false">AskYonder</string>
  <!-- The layout follows the language chosen in the app, never the phone's. -->
  <string name="ExpoLocalization_supportsRTL" translatable="false">false</string>
</resources>
