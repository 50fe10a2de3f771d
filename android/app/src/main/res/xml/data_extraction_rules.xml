<!-- Since Android 12, allowBackup="false" no longer prevents a transfer to another phone. A copy would
     hold an undecryptable token and a duplicate of the sync queue. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
