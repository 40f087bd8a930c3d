<!-- Replaces the resource of the same name in react-native-share. -->
<paths>
    <files-path name="reports" path="reports/" />
    <cache-path name="copies" path="copies/" />
</paths>
