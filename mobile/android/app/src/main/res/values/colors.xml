<resources>
  <color name="page">#020617</color>
  <color name="accent">#6366F1</color>
</resources>
