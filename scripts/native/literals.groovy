// Parses Gradle scripts without running them, and prints the literal settings that they hold as JSON.
import groovy.json.JsonOutput
import org.codehaus.groovy.ast.CodeVisitorSupport
import org.codehaus.groovy.ast.expr.*
import org.codehaus.groovy.control.SourceUnit

class Literals extends CodeVisitorSupport {
  Map found = [:]
  void note(String name, Expression value) {
    if (value instanceof ConstantExpression) found[name] = value.text
  }
  void visitBinaryExpression(BinaryExpression setting) {
    note(setting.leftExpression.text, setting.rightExpression)
    super.visitBinaryExpression(setting)
  }
  void visitMethodCallExpression(MethodCallExpression call) {
    call.arguments.each { note(call.methodAsString, it) }
    super.visitMethodCallExpression(call)
  }
}

def literals = new Literals()
for (file in args) {
  def unit = SourceUnit.create(file, new File(file).text)
  unit.parse()
  unit.completePhase()
  unit.convert()
  unit.AST.statementBlock.visit(literals)
}
println JsonOutput.toJson(literals.found)
