<resources>
  <color name="ground">#151718</color>
  <color name="mint">#8DC28A</color>
</resources>
